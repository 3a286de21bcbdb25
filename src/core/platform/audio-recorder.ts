/** Records the microphone. One recording runs at a time, and paths are FileSystem paths. */
export interface AudioRecorder {
	/** Replaces the file at `path`. `onLevel` receives dBFS about ten times a second. */
	startRecording(path: string, onLevel: (decibels: number) => void): Promise<void>;
	/** Completes the file and releases the microphone. */
	stopRecording(): Promise<void>;
	/** Returns a multipart body with the recording as its only part. Each runtime has its own form. */
	createUploadForm(fieldName: string, path: string): Promise<FormData>;
}
