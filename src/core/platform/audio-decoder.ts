/** Converts the formats that the phone's player cannot decode. */
export interface AudioDecoder {
	/**
	 * Writes the audio of a local file as 16-bit PCM in a WAV container, whatever the extension of
	 * `destinationUri`. The URIs come from FileSystem or MusicStorage. Rejects for a corrupt file.
	 */
	decodeToWav(sourceUri: string, destinationUri: string): Promise<void>;
}
