import { useMutation } from "@tanstack/react-query";
import { Sms } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "~/core/account/sign-in-input";
import { hasApiErrorCode } from "~/core/api/api-client";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import { showToast } from "~/primitives/toast";
import { formatDuration } from "~/state/format";
import { useServices } from "~/state/services";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { describeBackupError } from "./describe-backup-error";
import { FailureBanner } from "./failure-banner";
import { PageIntro } from "./page-intro";
import { useCountdown } from "./use-countdown";

const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
	email: string;
	onChangeEmail: () => void;
	onSignedIn: () => void;
}

export function CodeForm({ email, onChangeEmail, onSignedIn }: CodeFormProps): ReactElement {
	const { t } = useTranslation("backup");
	const { account } = useServices();
	const [code, setCode] = useState("");
	const [isIncomplete, setIsIncomplete] = useState(false);
	const verification = useMutation({
		mutationFn: (completeCode: string) => account.verifyCode(email, completeCode),
		onSuccess: onSignedIn,
	});
	const submitCode = (submittedCode: string): void => {
		if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
			setIsIncomplete(true);
		} else if (!verification.isPending) {
			verification.mutate(submittedCode);
		}
	};
	const changeCode = (text: string): void => {
		const nextCode = extractSignInCode(text, code);
		if (nextCode === code || verification.isPending) {
			return;
		}
		setCode(nextCode);
		setIsIncomplete(false);
		verification.reset();
		if (nextCode.length === SIGN_IN_CODE_LENGTH) {
			submitCode(nextCode);
		}
	};
	const isCodeRejected = hasApiErrorCode(verification.error, "INVALID_CODE");
	const rejectionMessage = isCodeRejected ? describeBackupError(verification.error) : undefined;
	return (
		<>
			<PageIntro icon={Sms} title={t("code.title")} message={t("code.message", { email })} />
			{/* No maxLength: it would truncate pasted text before the digits are extracted. */}
			<TextField
				label={t("code.label")}
				value={code}
				hint={t("code.hint")}
				error={isIncomplete ? t("code.incomplete") : rejectionMessage}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				selectTextOnFocus
				onChangeText={changeCode}
				onSubmitEditing={() => submitCode(code)}
				style={styles.codeInput}
			/>
			<FailureBanner
				error={isCodeRejected ? null : verification.error}
				onRetry={() => submitCode(code)}
			/>
			<Button
				label={t("code.submit")}
				isLoading={verification.isPending}
				onPress={() => submitCode(code)}
			/>
			<View>
				<ResendButton email={email} onCodeSent={() => changeCode("")} />
				<Button variant="text" isCompact label={t("code.changeEmail")} onPress={onChangeEmail} />
			</View>
		</>
	);
}

interface ResendButtonProps {
	email: string;
	onCodeSent: () => void;
}

function ResendButton({ email, onCodeSent }: ResendButtonProps): ReactElement {
	const { t } = useTranslation("backup");
	const { account, platform } = useServices();
	const [sentAt, setSentAt] = useState(() => platform.clock.now());
	const remainingSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
	const { mutate, isPending } = useMutation({
		mutationFn: () => account.requestCode(email),
		onSuccess: () => {
			setSentAt(platform.clock.now());
			onCodeSent();
			showToast(t("code.resent"));
		},
		onError: (error) => showToast(describeBackupError(error), { isError: true }),
	});
	return remainingSeconds > 0 ? (
		<View style={styles.countdown}>
			<Text variant="callout" color="secondaryText" isCentered isTabular>
				{t("code.resendIn", { time: formatDuration(remainingSeconds * 1000) })}
			</Text>
		</View>
	) : (
		<Button
			variant="text"
			isCompact
			label={t("code.resend")}
			isLoading={isPending}
			onPress={() => mutate()}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	countdown: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
	codeInput: {
		minHeight: 56,
		fontFamily: theme.typography.resourceTitle.fontFamily,
		fontSize: theme.typography.resourceTitle.fontSize,
		fontVariant: ["tabular-nums"],
		letterSpacing: 10,
		textAlign: "center",
	},
}));
