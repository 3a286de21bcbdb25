import plist from "@expo/plist";
import type { InfoPlist } from "expo/config-plugins";
import type { PrebuiltProject } from "./use-prebuild";

export function readPlist(project: PrebuiltProject, relativePath: string): InfoPlist {
	return plist.parse(project.readText(relativePath));
}
