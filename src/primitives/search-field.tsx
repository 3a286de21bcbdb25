import { SearchNormal1 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SCREEN_MARGIN } from "~/theme/themes";
import { CloseGlyph } from "./glyphs";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { useInputColors } from "./use-input-colors";

interface SearchFieldProps {
	/** The placeholder and the accessibility label. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
	maxLength?: number;
}

/** Includes the screen margin. */
export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
	const { t } = useTranslation();
	const inputColors = useInputColors();
	return (
		<View style={styles.box}>
			<Icon icon={SearchNormal1} size={20} color="secondaryText" />
			<TextInput
				{...props}
				role="searchbox"
				aria-label={label}
				placeholder={label}
				{...inputColors}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				style={styles.input}
			/>
			{props.value !== "" && (
				<IconButton
					icon={CloseGlyph}
					size={18}
					label={t("actions.clearText")}
					onPress={() => props.onChangeText("")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	box: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: SCREEN_MARGIN,
		paddingLeft: theme.space(2),
		paddingRight: theme.space(0.5),
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.surface,
	},
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		paddingHorizontal: theme.space(1.25),
		fontFamily: theme.fonts.regular,
		fontSize: theme.typography.body.fontSize,
		color: theme.colors.text,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
}));
