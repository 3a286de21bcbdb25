import { Eye, EyeSlash } from "iconsax-react-nativejs";
import { type ReactElement, type Ref, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "~/theme/themes";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";
import { useInputColors } from "./use-input-colors";

export interface TextFieldProps extends Omit<TextInputProps, "secureTextEntry"> {
	label: string;
	/** Shown under the field, in place of `hint`. */
	error?: string;
	hint?: string;
	/** Hides the text and adds a button that reveals it. */
	isSecure?: boolean;
	ref?: Ref<TextInput>;
}

export function TextField({
	label,
	error,
	hint,
	isSecure = false,
	style,
	onFocus,
	onBlur,
	...props
}: TextFieldProps): ReactElement {
	const { t } = useTranslation();
	const inputColors = useInputColors();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);
	useAnnouncement(error);
	const validBorderColor = isFocused ? "accent" : "outline";
	return (
		<View style={styles.field}>
			<Text variant="label">{label}</Text>
			<View style={styles.box(error ? "error" : validBorderColor)}>
				<TextInput
					aria-label={label}
					accessibilityHint={error ?? hint}
					{...inputColors}
					secureTextEntry={isSecure && !isRevealed}
					{...(isSecure && { autoCapitalize: "none", autoCorrect: false })}
					{...props}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, props.multiline && styles.multiline, style]}
				/>
				{isSecure && (
					<IconButton
						icon={isRevealed ? EyeSlash : Eye}
						size={20}
						color="secondaryText"
						label={t(isRevealed ? "actions.hidePassword" : "actions.showPassword")}
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
			</View>
			{error ? (
				<Text variant="secondary" color="error" role="alert">
					{error}
				</Text>
			) : (
				hint !== undefined && <Text variant="secondary">{hint}</Text>
			)}
		</View>
	);
}

interface FormTextFieldProps<Values extends FieldValues, Output>
	extends Omit<TextFieldProps, "value" | "onChangeText" | "ref"> {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. It shows the field's error message unless `error` is set. */
export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	error,
	onBlur,
	...props
}: FormTextFieldProps<Values, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name });
	return (
		<TextField
			{...props}
			ref={field.ref}
			value={field.value}
			error={error ?? fieldState.error?.message}
			onChangeText={field.onChange}
			onBlur={(event) => {
				field.onBlur();
				onBlur?.(event);
			}}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: theme.space(0.75) },
	box: (borderColor: ColorName) => ({
		flexDirection: "row",
		alignItems: "center",
		borderRadius: theme.radius.tile,
		borderWidth: 1,
		borderColor: theme.colors[borderColor],
		backgroundColor: theme.colors.surface,
	}),
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		paddingHorizontal: theme.space(1.75),
		fontFamily: theme.fonts.regular,
		fontSize: theme.typography.body.fontSize,
		color: theme.colors.text,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	multiline: { minHeight: 160, paddingVertical: theme.space(1.5), textAlignVertical: "top" },
}));
