import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	MAX_TAG_LENGTH,
	TRACK_NUMBER_RANGE,
	YEAR_RANGE,
} from "~/core/library/editable-tags-schema";
import { TAG_NAMES, type TagName } from "~/core/tags/tag-names";
import { i18n } from "~/i18n";
import { FormTextField } from "~/primitives/text-field";
import { useIsLargeText } from "~/theme/use-is-large-text";
import type { TagForm } from "./use-tag-editor";

const NUMBER_RANGES = { year: YEAR_RANGE, trackNumber: TRACK_NUMBER_RANGE };

type NumberTagName = keyof typeof NUMBER_RANGES;

function isNumberTag(name: TagName): name is NumberTagName {
	return name in NUMBER_RANGES;
}

/** `issueCode` is the code of the Zod issue. */
function describeIssue(name: TagName, issueCode: string): string {
	if (isNumberTag(name)) {
		return i18n.t(`tags:validation.${name}`, NUMBER_RANGES[name]);
	}
	return issueCode === "too_big"
		? i18n.t("tags:validation.tooLong", { max: MAX_TAG_LENGTH })
		: i18n.t("tags:validation.titleRequired");
}

export function TagFields({ form }: { form: TagForm }): ReactElement {
	const { t } = useTranslation("tags");
	const { errors } = useFormState({ control: form.control });
	const isLargeText = useIsLargeText();
	const isHalfWidth = (name: TagName): boolean => isNumberTag(name) && !isLargeText;
	const renderField = (name: TagName): ReactElement => {
		const nextName = TAG_NAMES[TAG_NAMES.indexOf(name) + 1];
		const error = errors[name];
		return (
			<View key={name} style={isHalfWidth(name) ? styles.halfWidthField : undefined}>
				<FormTextField
					control={form.control}
					name={name}
					label={t(`fields.${name}`)}
					error={error && describeIssue(name, error.type)}
					inputMode={isNumberTag(name) ? "numeric" : "text"}
					autoCapitalize="words"
					autoComplete="off"
					autoCorrect={false}
					enterKeyHint={nextName ? "next" : "done"}
					submitBehavior={nextName ? "submit" : "blurAndSubmit"}
					onSubmitEditing={() => nextName && form.setFocus(nextName)}
				/>
			</View>
		);
	};
	return (
		<>
			{TAG_NAMES.filter((name) => !isHalfWidth(name)).map(renderField)}
			{!isLargeText && (
				<View style={styles.numberRow}>{TAG_NAMES.filter(isHalfWidth).map(renderField)}</View>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	numberRow: { flexDirection: "row", gap: theme.space(1.5) },
	halfWidthField: { flex: 1 },
}));
