/** Returns the message of `error` followed by those of its causes, on one line. */
export function describeError(error: unknown): string {
	if (error instanceof AggregateError) {
		return error.errors.map(describeError).join(", ");
	}
	if (!(error instanceof Error)) {
		return String(error);
	}
	return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
