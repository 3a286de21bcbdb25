import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { CloudConnection, InfoCircle } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Banner } from "~/components/banner";
import { emailSchema } from "~/core/account/sign-in-input";
import { ApiError } from "~/core/api/api-client";
import { Button } from "~/primitives/button";
import { FormTextField } from "~/primitives/text-field";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { FailureBanner } from "./failure-banner";
import { PageIntro } from "./page-intro";

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
	initialEmail: string;
	onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
	const { t } = useTranslation("backup");
	const { account } = useServices();
	const isSessionExpired = useObservable(account.expiredEmail) !== null;
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { email: initialEmail },
	});
	const { mutate, isPending, error } = useMutation({
		mutationFn: (email: string) => account.requestCode(email),
		onSuccess: (_result, email) => onCodeSent(email),
	});
	const submitEmail = handleSubmit(({ email }) => mutate(email));
	const isEmailRejected = error instanceof ApiError && error.rejection?.status === 400;
	return (
		<>
			{isSessionExpired && <Banner icon={InfoCircle} message={t("errors.signedOut")} />}
			<PageIntro icon={CloudConnection} title={t("signIn.title")} message={t("signIn.message")} />
			<FormTextField
				control={control}
				name="email"
				label={t("signIn.email")}
				placeholder={t("signIn.emailPlaceholder")}
				hint={t("signIn.emailHint")}
				error={formState.errors.email || isEmailRejected ? t("signIn.emailError") : undefined}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={isPending ? undefined : () => submitEmail()}
			/>
			<FailureBanner error={isEmailRejected ? null : error} onRetry={submitEmail} />
			<Button label={t("signIn.sendCode")} isLoading={isPending} onPress={() => submitEmail()} />
		</>
	);
}
