/** Keeps the properties that the comma-separated `fields` names. */
export function selectFields(resource: object, fields: string): object {
	const names = fields.split(",");
	return Object.fromEntries(Object.entries(resource).filter(([name]) => names.includes(name)));
}
