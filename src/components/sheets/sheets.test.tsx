import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Trash } from "iconsax-react-nativejs";
import { DeviceEventEmitter, Platform } from "react-native";
import { SourceError } from "~/core/sources/source-error";
import { showActionSheet } from "./action-sheet";
import { confirmAction } from "./confirm-sheet";
import { showPromptSheet } from "./prompt-sheet";

const getDevice = useTestDevice();

beforeEach(async () => {
	renderApp(await getDevice().launch());
	await screen.findByText("Add music");
});

/** Android's back button, or VoiceOver's escape gesture. */
function performSystemBack(sheetTitle: string): void {
	if (Platform.OS === "android") {
		act(() => DeviceEventEmitter.emit("hardwareBackPress"));
	} else {
		fireEvent(screen.getByLabelText(sheetTitle), "accessibilityEscape");
	}
}

it("closes only the top sheet on the system's back action", async () => {
	showActionSheet({ title: "Menu", actions: [] });
	const answer = confirmAction({ title: "Question", confirmLabel: "Yes" });
	await screen.findByText("Question");

	performSystemBack("Question");

	expect(await answer).toBe(false);
	expect(await screen.findByText("Menu")).toBeTruthy();
});

it("shows a failed action as a toast in the listener's words", async () => {
	const onPress = (): Promise<never> => Promise.reject(new SourceError("unreachable", "HTTP 503"));
	showActionSheet({ title: "Menu", actions: [{ label: "Delete", icon: Trash, onPress }] });

	await pressControl("Delete");

	expect(await screen.findByText("This source can't be reached right now.")).toBeTruthy();
});

it("keeps a prompt and its text when saving fails", async () => {
	showPromptSheet({
		title: "Rename",
		fieldLabel: "Name",
		submitLabel: "Save",
		onSubmit: () => Promise.reject(new Error("disk full")),
	});
	fireEvent.changeText(await screen.findByLabelText("Name"), "Dawn");

	await pressControl("Save");

	await screen.findByText("That didn't work. Please try again.");
	expect(screen.getByLabelText("Name").props.value).toBe("Dawn");
});

async function openPromptAndGoBack(typedText: string): Promise<void> {
	showPromptSheet({
		title: "Rename",
		fieldLabel: "Name",
		submitLabel: "Save",
		initialText: "Dusk",
		onSubmit: () => Promise.resolve(),
	});
	fireEvent.changeText(await screen.findByDisplayValue("Dusk"), typedText);
	performSystemBack("Rename");
}

function waitUntilPromptCloses(): Promise<void> {
	// A failed match on an element prints its whole fiber tree, which blocks the closing timer.
	return waitFor(() =>
		expect(screen.queryAllByText("Rename", { includeHiddenElements: true }).length).toBe(0),
	);
}

it("keeps an edited prompt when the user declines to discard it on the back action", async () => {
	await openPromptAndGoBack("Dawn");

	await pressControl("Keep editing");

	expect(await screen.findByDisplayValue("Dawn")).toBeTruthy();
});

it("closes an edited prompt when the user confirms the discard", async () => {
	await openPromptAndGoBack("Dawn");

	await pressControl("Discard");

	await waitUntilPromptCloses();
});

it("closes an unchanged prompt on the back action without a confirmation", async () => {
	await openPromptAndGoBack("Dusk");

	await waitUntilPromptCloses();

	expect(screen.queryByText("Discard your changes?")).toBeNull();
});
