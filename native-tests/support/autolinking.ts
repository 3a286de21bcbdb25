import { runNode } from "./run-command";

interface ExpoModule {
	packageName: string;
	projects?: { sourceDir: string }[];
}

interface ReactNativeDependency {
	platforms: { android: { sourceDir: string } | null };
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
	const script = require.resolve("expo/bin/autolinking");
	return JSON.parse(await runNode([script, command, "--platform", platform, "--json"]));
}

export async function listExpoModules(platform: "android" | "apple"): Promise<ExpoModule[]> {
	return (await runAutolinking<{ modules: ExpoModule[] }>("resolve", platform)).modules;
}

/** Returns the Gradle project directory of every linked library. */
export async function listAndroidLibraryDirectories(): Promise<string[]> {
	const expoModules = await listExpoModules("android");
	const { dependencies } = await runAutolinking<{
		dependencies: Record<string, ReactNativeDependency>;
	}>("react-native-config", "android");
	return [
		...expoModules.flatMap((module) => module.projects ?? []),
		...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
	].map(({ sourceDir }) => sourceDir);
}
