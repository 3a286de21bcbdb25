import type { ReactElement } from "react";
import { createFormControl, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { FormTextField } from "~/primitives/text-field";
import { describeError } from "~/state/run-action";
import { confirmDiscard } from "./confirm-sheet";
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

interface PromptValues {
	text: string;
}

export function showPromptSheet({ initialText = "", ...options }: PromptOptions): void {
	const form = createFormControl<PromptValues>({ defaultValues: { text: initialText } });
	openSheet(options.title, (close) => <Prompt {...options} form={form} onClose={close} />, {
		isPersistent: true,
		confirmDismiss: async () => form.getValues("text") === initialText || confirmDiscard(),
	});
}

interface PromptProps extends Omit<PromptOptions, "initialText"> {
	form: ReturnType<typeof createFormControl<PromptValues>>;
	onClose: () => void;
}

function Prompt({
	title,
	fieldLabel,
	submitLabel,
	validate,
	onSubmit,
	form,
	onClose,
}: PromptProps): ReactElement {
	const { t } = useTranslation();
	const { control, handleSubmit, setError, formState } = useForm({
		formControl: form.formControl,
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
