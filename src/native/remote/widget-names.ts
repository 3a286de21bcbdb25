export const WIDGET_SIZES = ["small", "medium", "large"] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** Each becomes a Java class. Renaming one removes that widget from users' home screens. */
export const WIDGET_NAMES: Record<WidgetSize, string> = {
	small: "SmallPlayerWidget",
	medium: "MediumPlayerWidget",
	large: "LargePlayerWidget",
};
