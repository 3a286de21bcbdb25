import type { ReactElement } from "react";
import {
	type ColorProp,
	FlexWidget,
	ImageWidget,
	type ImageWidgetSource,
	SvgWidget,
	TextWidget,
} from "react-native-android-widget";
import type { NowPlayingSnapshot } from "~/core/remote-control/protocol";
import { i18n } from "~/i18n";
import { type Theme, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { createIconSvg, type WidgetIconName } from "./widget-icons";

export const PLAY_BUTTON_SIZE = 48;
const ICON_SIZE = 24;
const COVER_RADIUS = 12;

const BUTTON_LABEL_KEYS = {
	play: "actions.play",
	pause: "actions.pause",
	previous: "remote:widgets.previous",
	next: "remote:widgets.next",
} as const;

export interface PartProps {
	snapshot: NowPlayingSnapshot;
	theme: Theme;
}

interface IconBoxProps {
	icon: WidgetIconName;
	color: string;
	iconSize: number;
}

function Icon({ icon, color, iconSize }: IconBoxProps): ReactElement {
	return (
		<SvgWidget svg={createIconSvg(icon, color)} style={{ width: iconSize, height: iconSize }} />
	);
}

export function Cover({ snapshot, theme, size }: PartProps & { size: number }): ReactElement {
	if (snapshot.artworkUri !== null) {
		// The library loads file URIs, although its type omits them.
		const image = snapshot.artworkUri as ImageWidgetSource;
		return <ImageWidget image={image} imageWidth={size} imageHeight={size} radius={COVER_RADIUS} />;
	}
	return (
		<FlexWidget
			style={{
				width: size,
				height: size,
				alignItems: "center",
				justifyContent: "center",
				borderRadius: COVER_RADIUS,
				backgroundColor: theme.colors.background as ColorProp,
			}}
		>
			<Icon icon="note" color={theme.colors.accent} iconSize={Math.round(size * 0.45)} />
		</FlexWidget>
	);
}

export function Titles(props: PartProps & { textAlign: "left" | "center" }): ReactElement {
	const { snapshot, theme, textAlign } = props;
	const createLine = (
		text: string,
		variant: "label" | "secondary",
		color: string,
	): ReactElement => {
		const { fontFamily, fontSize } = theme.typography[variant];
		return (
			<TextWidget
				text={text}
				maxLines={1}
				truncate="END"
				style={{
					width: "match_parent",
					fontFamily,
					fontSize,
					textAlign,
					color: color as ColorProp,
				}}
			/>
		);
	};
	return (
		<FlexWidget style={{ width: "match_parent" }}>
			{createLine(snapshot.title, "label", theme.colors.text)}
			{createLine(snapshot.subtitle, "secondary", theme.colors.secondaryText)}
		</FlexWidget>
	);
}

/** `command` is the type of a RemoteCommand. */
function CommandButton(props: {
	command: keyof typeof BUTTON_LABEL_KEYS;
	theme: Theme;
}): ReactElement {
	const { command } = props;
	const { text, surface } = props.theme.colors;
	const isFilled = command === "play" || command === "pause";
	const size = isFilled ? PLAY_BUTTON_SIZE : TOUCH_TARGET_SIZE;
	return (
		<FlexWidget
			clickAction={command}
			accessibilityLabel={i18n.t(BUTTON_LABEL_KEYS[command])}
			style={{
				width: size,
				height: size,
				alignItems: "center",
				justifyContent: "center",
				borderRadius: size / 2,
				backgroundColor: (isFilled ? text : surface) as ColorProp,
			}}
		>
			<Icon icon={command} color={isFilled ? surface : text} iconSize={ICON_SIZE} />
		</FlexWidget>
	);
}

/** Empty while nothing plays, so that a tap opens the app. */
export function Controls(
	props: PartProps & { hasSkipButtons: boolean; gap: number },
): ReactElement {
	const { snapshot, theme, gap } = props;
	const canSkip = props.hasSkipButtons && snapshot.canSkip;
	return (
		<FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
			{canSkip && <CommandButton command="previous" theme={theme} />}
			{snapshot.hasContent && (
				<FlexWidget style={{ marginHorizontal: gap }}>
					<CommandButton command={snapshot.isPlaying ? "pause" : "play"} theme={theme} />
				</FlexWidget>
			)}
			{canSkip && <CommandButton command="next" theme={theme} />}
		</FlexWidget>
	);
}
