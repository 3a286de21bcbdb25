import {
	registerWidgetTaskHandler,
	requestWidgetUpdate,
	type WidgetTaskHandlerProps,
} from "react-native-android-widget";
import type { RemoteCommandListener } from "~/core/platform/remote-host";
import type { NowPlayingSnapshot } from "~/core/remote-control/protocol";
import { runInBackground } from "~/core/utilities/async";
import { renderPlayerWidget } from "./player-widget";
import { WIDGET_NAMES, WIDGET_SIZES } from "./widget-names";

export class AndroidWidgets {
	/** Read when a widget is drawn, so that a delayed draw cannot show an older state. */
	private latestSnapshot: NowPlayingSnapshot | null = null;

	/** The launcher's events start the app without a screen when it is not running. */
	setCommandListener(listener: RemoteCommandListener): void {
		registerWidgetTaskHandler((task) => this.handleTask(task, listener));
	}

	updateSnapshot(snapshot: NowPlayingSnapshot): void {
		this.latestSnapshot = snapshot;
		for (const size of WIDGET_SIZES) {
			const update = requestWidgetUpdate({
				widgetName: WIDGET_NAMES[size],
				renderWidget: (info) => renderPlayerWidget(size, info, this.latestSnapshot ?? snapshot),
			});
			runInBackground("Updating a widget", update);
		}
	}

	private async handleTask(
		{ widgetInfo, clickAction, renderWidget }: WidgetTaskHandlerProps,
		listener: RemoteCommandListener,
	): Promise<void> {
		// The response comes after the services have started and published the first snapshot.
		await listener({ type: clickAction ?? "getSnapshot" });
		const size = WIDGET_SIZES.find(
			(candidate) => WIDGET_NAMES[candidate] === widgetInfo.widgetName,
		);
		if (size && this.latestSnapshot) {
			renderWidget(renderPlayerWidget(size, widgetInfo, this.latestSnapshot));
		}
	}
}
