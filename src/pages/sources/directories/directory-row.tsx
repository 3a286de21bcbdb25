import { ArrowRight2, Folder2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { Checkbox, type CheckState } from "~/primitives/toggles";
import { SCREEN_MARGIN } from "~/theme/themes";

interface DirectoryRowProps {
	name: string;
	isChecked: CheckState;
	onChange: (isChecked: boolean) => void;
	/** Absent for the directory that is already open. */
	onOpen?: () => void;
}

export function DirectoryRow({
	name,
	isChecked,
	onChange,
	onOpen,
}: DirectoryRowProps): ReactElement {
	const { t } = useTranslation("sources");
	return (
		<View style={styles.row}>
			<Checkbox label={name} isChecked={isChecked} onChange={onChange} />
			{onOpen ? (
				<Pressable
					aria-label={t("directories.open", { name })}
					onPress={onOpen}
					style={styles.content}
				>
					<Icon icon={Folder2} color="secondaryText" />
					<Text numberOfLines={2} style={styles.name}>
						{name}
					</Text>
					<Icon icon={ArrowRight2} size={18} color="secondaryText" />
				</Pressable>
			) : (
				<View style={styles.content}>
					<Text variant="rowTitle" numberOfLines={2} style={styles.name}>
						{name}
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The checkbox's touch target is 10 wider than its picture on each side.
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(0.5),
		paddingLeft: SCREEN_MARGIN - 10,
		paddingRight: SCREEN_MARGIN,
	},
	content: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
	},
	name: { flex: 1 },
}));
