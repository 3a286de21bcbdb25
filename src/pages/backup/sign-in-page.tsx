import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "~/components/screen/screen";
import { useServices } from "~/state/services";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

export function SignInPage({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
	const { t } = useTranslation("backup");
	const { account } = useServices();
	const [email, setEmail] = useState(account.expiredEmail.get() ?? "");
	const [isCodeSent, setIsCodeSent] = useState(false);
	const showCodeForm = (recipient: string): void => {
		setEmail(recipient);
		setIsCodeSent(true);
	};
	return (
		<FormScreen title={t("title")}>
			{isCodeSent ? (
				<CodeForm
					email={email}
					onChangeEmail={() => setIsCodeSent(false)}
					onSignedIn={onSignedIn}
				/>
			) : (
				<EmailForm initialEmail={email} onCodeSent={showCodeForm} />
			)}
		</FormScreen>
	);
}
