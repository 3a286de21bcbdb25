import { Cloud, Driver, Mobile } from "iconsax-react-nativejs";
import type { SourceKind } from "~/core/models/source";
import type { IconComponent } from "~/primitives/icon";

export const SOURCE_ICONS: Record<SourceKind, IconComponent> = {
	local: Mobile,
	cloud: Cloud,
	server: Driver,
};
