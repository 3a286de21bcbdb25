import { zodResolver } from "@hookform/resolvers/zod";
import type { Href } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useDiscardGuard } from "~/components/screen/use-discard-guard";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import { saveConnection } from "~/components/sources/connect-source";
import type { ServerProvider, Source } from "~/core/models/source";
import type { Platform } from "~/core/platform";
import type { ServerLogin } from "~/core/sources/media-servers/server-login";
import { SignInError } from "~/core/sources/media-servers/sign-in-error";
import { signInToServer } from "~/core/sources/media-servers/sign-in-to-server";
import type { SourceConnection } from "~/core/sources/source-client";
import { i18n } from "~/i18n";
import { useServices } from "~/state/services";
import { leaveSignIn } from "./leave-sign-in";
import { requestQuickConnect } from "./quick-connect-sheet";
import {
	describeSignInError,
	getErrorField,
	type ServerFormValues,
	serverFormSchema,
} from "./server-form";

interface ServerSignIn {
	form: UseFormReturn<ServerFormValues>;
	isTwoFactorCodeNeeded: boolean;
	submitPassword(): Promise<void>;
	submitQuickConnect(): Promise<void>;
}

function confirmPlainPassword(): Promise<boolean> {
	return confirmAction({
		title: i18n.t("sources:server.plainPassword.title"),
		message: i18n.t("sources:server.plainPassword.message"),
		confirmLabel: i18n.t("sources:server.plainPassword.confirm"),
		isDestructive: true,
	});
}

async function signInWithConsent(
	provider: ServerProvider,
	login: ServerLogin,
	platform: Platform,
): Promise<SourceConnection> {
	try {
		return await signInToServer(provider, login, platform);
	} catch (error) {
		const isConsentNeeded =
			error instanceof SignInError && error.reason === "plainPasswordConsentRequired";
		if (isConsentNeeded && (await confirmPlainPassword())) {
			return signInToServer(provider, { ...login, isPlainPasswordAllowed: true }, platform);
		}
		throw error;
	}
}

/** `source` is the one that the user reconnects, if any. */
export function useServerSignIn(provider: ServerProvider, source?: Source): ServerSignIn {
	const services = useServices();
	const form = useForm<ServerFormValues>({
		resolver: zodResolver(serverFormSchema),
		defaultValues: {
			address: source?.baseUrl ?? "",
			username: source?.username ?? "",
			password: "",
			twoFactorCode: "",
		},
	});
	const [isTwoFactorCodeNeeded, setIsTwoFactorCodeNeeded] = useState(false);
	const [outcome, setOutcome] = useState<{ nextHref: Href | null } | null>(null);
	const controller = useRef<AbortController | null>(null);

	useDiscardGuard(form.formState.isDirty && outcome === null);
	// Leaving in an effect lets the guard turn off first.
	useEffect(() => {
		if (outcome) {
			leaveSignIn(outcome.nextHref);
		}
	}, [outcome]);
	useEffect(() => () => controller.current?.abort(), []);

	async function completeSignIn(signIn: Promise<SourceConnection | null>): Promise<void> {
		try {
			const connection = await signIn;
			if (connection) {
				setOutcome({ nextHref: await saveConnection(services, connection) });
			}
		} catch (error) {
			const field = getErrorField(error);
			setIsTwoFactorCodeNeeded((wasNeeded) => wasNeeded || field === "twoFactorCode");
			form.setError(field, { message: describeSignInError(error, provider) });
		}
	}

	return {
		form,
		isTwoFactorCodeNeeded: isTwoFactorCodeNeeded && provider === "plex",
		submitPassword: form.handleSubmit((values) => {
			controller.current = new AbortController();
			const login = {
				...values,
				twoFactorCode: values.twoFactorCode || undefined,
				signal: controller.current.signal,
			};
			return completeSignIn(signInWithConsent(provider, login, services.platform));
		}),
		async submitQuickConnect() {
			form.clearErrors();
			if (await form.trigger("address")) {
				await completeSignIn(requestQuickConnect(form.getValues("address")));
			}
		},
	};
}
