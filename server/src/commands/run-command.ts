import { resolve } from "node:path";
import type { INestApplicationContext, Type } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import { describeError } from "../errors/describe-error.js";
import { createRootModule } from "../root.module.js";

interface Command {
	/** The module whose providers `run` needs. */
	module: Type;
	/** The npm script and its arguments, such as `stations:import -- FILE`. */
	usage: string;
	argumentCount: number;
	run(context: INestApplicationContext, ...commandArguments: string[]): Promise<void>;
}

/** Runs a process entry point. A failure prints one line and exits with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
	try {
		await main();
	} catch (error) {
		console.error(describeError(error));
		process.exit(1);
	}
}

/** Runs an operator command against DATABASE_URL, without starting the HTTP server. */
export function runCommand(command: Command): Promise<void> {
	return runMain(async () => {
		const commandArguments = process.argv.slice(2);
		if (commandArguments.length !== command.argumentCount) {
			throw new Error(`Usage: npm run ${command.usage}`);
		}
		const context = await NestFactory.createApplicationContext(
			createRootModule(command.module, process.env),
			{ logger: false, abortOnError: false },
		);
		try {
			await command.run(context, ...commandArguments);
		} finally {
			await context.close();
		}
	});
}

/** Resolves `path` against the directory in which the operator ran npm. */
export function resolveArgumentPath(path: string): string {
	return resolve(process.env.INIT_CWD ?? ".", path);
}
