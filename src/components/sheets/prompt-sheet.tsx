import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { FormTextField } from "~/primitives/text-field";
import { describeError } from "~/state/run-action";
import { SheetBody, SheetHeader } from "./sheet-parts";
import { openSheet } from "./sheet-stack";

interface PromptOptions {
	title: string;
	fieldLabel: string;
	submitLabel: string;
	initialText?: string;
	/** Returns the message for invalid text, else undefined. */
	validate?: (text: string) => string | undefined;
	/** A rejection shows under the field and keeps the text. */
	onSubmit: (text: string) => Promise<unknown>;
}

export function showPromptSheet(options: PromptOptions): void {
	openSheet(options.title, (close) => <Prompt {...options} onClose={close} />, {
		isPersistent: true,
	});
}

function Prompt({
	title,
	fieldLabel,
	submitLabel,
	initialText = "",
	validate,
	onSubmit,
	onClose,
}: PromptOptions & { onClose: () => void }): ReactElement {
	const { t } = useTranslation();
	const { control, handleSubmit, setError, formState } = useForm({
		defaultValues: { text: initialText },
	});
	const submitText = handleSubmit(async ({ text }) => {
		const message = validate?.(text);
		if (message !== undefined) {
			setError("text", { message });
			return;
		}
		try {
			await onSubmit(text);
			onClose();
		} catch (error) {
			setError("text", { message: describeError(error) });
		}
	});
	return (
		<>
			<SheetHeader title={title} />
			<SheetBody>
				<FormTextField
					control={control}
					name="text"
					label={fieldLabel}
					autoFocus
					selectTextOnFocus
					returnKeyType="done"
					onSubmitEditing={() => submitText()}
				/>
				<View style={styles.buttons}>
					<Button
						label={t("actions.cancel")}
						variant="tonal"
						onPress={onClose}
						style={styles.button}
					/>
					<Button
						label={submitLabel}
						isLoading={formState.isSubmitting}
						onPress={() => submitText()}
						style={styles.button}
					/>
				</View>
			</SheetBody>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	buttons: { flexDirection: "row", gap: theme.space(1.5), marginTop: theme.space(0.5) },
	button: { flex: 1 },
}));
