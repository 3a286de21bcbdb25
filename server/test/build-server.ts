import { execFileSync } from "node:child_process";

/** The process tests run the production build, which starts twice as fast as the sources. */
export default function buildServer(): void {
	execFileSync("npm", ["run", "--silent", "build"], {
		cwd: new URL("..", import.meta.url),
		stdio: "inherit",
	});
}
