import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { confirmDiscard } from "../sheets/confirm-sheet";

/** Asks before any kind of back navigation drops what the user typed. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
	const navigation = useNavigation();
	usePreventRemove(hasUnsavedChanges, async ({ data }) => {
		if (await confirmDiscard()) {
			navigation.dispatch(data.action);
		}
	});
}
