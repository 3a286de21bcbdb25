import { Platform } from "react-native";
import type { RemoteCommandListener, RemoteHost } from "~/core/platform/remote-host";
import type { NowPlayingSnapshot } from "~/core/remote-control/protocol";
import { runInBackground } from "~/core/utilities/async";
import { RemoteControl } from "../../../modules/remote-control";
import { AndroidWidgets } from "./android-widgets";

function forwardNativeCommands(listener: RemoteCommandListener): void {
	RemoteControl.addListener("onCommand", ({ requestId, commandJson }) =>
		runInBackground(
			"Answering a remote command",
			listener(JSON.parse(commandJson)).then((response) =>
				RemoteControl.sendResponse(requestId, JSON.stringify(response)),
			),
		),
	);
	RemoteControl.acceptCommands();
}

function createAndroidHost(): RemoteHost {
	const widgets = new AndroidWidgets();
	return {
		setCommandListener(listener: RemoteCommandListener): void {
			forwardNativeCommands(listener);
			widgets.setCommandListener(listener);
		},
		updateWidgets: (snapshot: NowPlayingSnapshot) => widgets.updateSnapshot(snapshot),
		// Wear OS mirrors the media session.
		updateWatch: () => {},
		invalidateLists: () => RemoteControl.invalidateLists(),
	};
}

function createIosHost(): RemoteHost {
	return {
		setCommandListener: forwardNativeCommands,
		updateWidgets: (snapshot) => RemoteControl.updateWidgets(JSON.stringify(snapshot)),
		updateWatch: (snapshot) => RemoteControl.updateWatch(JSON.stringify(snapshot)),
		invalidateLists: () => RemoteControl.invalidateLists(),
	};
}

export function createRemoteHost(): RemoteHost {
	return Platform.OS === "ios" ? createIosHost() : createAndroidHost();
}
