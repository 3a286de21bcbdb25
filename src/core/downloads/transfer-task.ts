import { z } from "zod";

export const TRANSFERS_DIRECTORY = "transfers";

/** What is known about a transfer before it starts. It holds no URL and no credential. */
export const transferTaskSchema = z.object({
	/** The downloader's task id, and the name of the partial file. */
	id: z.string(),
	/** Null for the original file. */
	bitrateKbps: z.number().nullable(),
	/** The size of the original file at the start, when the source states it. */
	originalSizeBytes: z.number().nullable(),
});

export type TransferTask = z.infer<typeof transferTaskSchema>;

export function getPartialPath(taskId: string): string {
	return `${TRANSFERS_DIRECTORY}/${taskId}`;
}
