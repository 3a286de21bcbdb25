import { plainToInstance } from "class-transformer";
import { validateSync } from "class-validator";

export type Environment = Record<string, string | undefined>;

/** Injection token of the `Environment` that the application was created with. */
export const ENVIRONMENT = Symbol("ENVIRONMENT");

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<T extends object>(
	schema: new () => T,
	environment: Environment,
): T {
	const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
	const configuration = plainToInstance(schema, variables);
	const errors = validateSync(configuration, { whitelist: true, stopAtFirstError: true });
	if (errors.length > 0) {
		const messages = errors.flatMap((error) => Object.values(error.constraints ?? {}));
		throw new Error(`Invalid configuration: ${messages.join("; ")}`);
	}
	return configuration;
}
