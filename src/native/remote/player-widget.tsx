import type { ReactElement } from "react";
import {
	type ColorProp,
	FlexWidget,
	type FlexWidgetStyle,
	type WidgetInfo,
} from "react-native-android-widget";
import type { NowPlayingSnapshot } from "~/core/remote-control/protocol";
import { i18n } from "~/i18n";
import { themes } from "~/theme/themes";
import type { WidgetSize } from "./widget-names";
import { Controls, Cover, type PartProps, PLAY_BUTTON_SIZE, Titles } from "./widget-parts";

const PADDING = 12;
const GAP = 8;
const CARD_RADIUS = 24;
/** Two lines at the default text size. */
const TITLES_HEIGHT = 36;
const MIN_COVER_SIZE = 32;
const MAX_ROW_COVER_SIZE = 64;

type Dimensions = Pick<WidgetInfo, "width" | "height">;
type LayoutProps = PartProps & Dimensions;

/** A launcher can report a size of 0, and Android cannot scale a bitmap to that. */
function fitCover(availableWidth: number, availableHeight: number): number {
	return Math.max(MIN_COVER_SIZE, Math.floor(Math.min(availableWidth, availableHeight)));
}

function Card(
	props: PartProps & { style: FlexWidgetStyle; children: ReactElement[] },
): ReactElement {
	const { hasContent, title, subtitle } = props.snapshot;
	return (
		<FlexWidget
			clickAction="OPEN_APP"
			accessibilityLabel={
				hasContent
					? i18n.t("remote:widgets.openContent", { title, subtitle })
					: i18n.t("remote:widgets.open")
			}
			style={{
				width: "match_parent",
				height: "match_parent",
				paddingHorizontal: PADDING,
				borderRadius: CARD_RADIUS,
				backgroundColor: props.theme.colors.surface as ColorProp,
				...props.style,
			}}
		>
			{props.children}
		</FlexWidget>
	);
}

function SmallLayout({ width, height, ...parts }: LayoutProps): ReactElement {
	const coverSize = fitCover(
		width - 2 * PADDING - PLAY_BUTTON_SIZE - GAP,
		height - 2 * PADDING - TITLES_HEIGHT - GAP,
	);
	return (
		<Card {...parts} style={{ justifyContent: "space-evenly" }}>
			<FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "flex-end" }}>
				<FlexWidget style={{ flex: 1, width: 0 }}>
					<Cover {...parts} size={coverSize} />
				</FlexWidget>
				<Controls {...parts} hasSkipButtons={false} gap={0} />
			</FlexWidget>
			<Titles {...parts} textAlign="left" />
		</Card>
	);
}

function MediumLayout({ width, height, ...parts }: LayoutProps): ReactElement {
	const coverSize = fitCover(Math.min(MAX_ROW_COVER_SIZE, width / 6), height - 2 * GAP);
	return (
		<Card {...parts} style={{ flexDirection: "row", alignItems: "center" }}>
			<Cover {...parts} size={coverSize} />
			<FlexWidget style={{ flex: 1, width: 0, marginLeft: PADDING }}>
				<Titles {...parts} textAlign="left" />
			</FlexWidget>
			<Controls {...parts} hasSkipButtons gap={0} />
		</Card>
	);
}

function LargeLayout({ width, height, ...parts }: LayoutProps): ReactElement {
	const coverSize = fitCover(
		width - 4 * PADDING,
		height - 5 * PADDING - TITLES_HEIGHT - PLAY_BUTTON_SIZE,
	);
	return (
		<Card {...parts} style={{ alignItems: "center", justifyContent: "center" }}>
			<Cover {...parts} size={coverSize} />
			<FlexWidget style={{ width: "match_parent", marginVertical: PADDING }}>
				<Titles {...parts} textAlign="center" />
			</FlexWidget>
			<Controls {...parts} hasSkipButtons gap={2 * PADDING} />
		</Card>
	);
}

const LAYOUTS = { small: SmallLayout, medium: MediumLayout, large: LargeLayout };

/** The launcher switches between the two themes without the app. */
export function renderPlayerWidget(
	size: WidgetSize,
	{ width, height }: Dimensions,
	snapshot: NowPlayingSnapshot,
): Record<"light" | "dark", ReactElement> {
	const Layout = LAYOUTS[size];
	const props = { width, height, snapshot };
	return {
		light: <Layout {...props} theme={themes.light} />,
		dark: <Layout {...props} theme={themes.dark} />,
	};
}
