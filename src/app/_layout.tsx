export {
	RootErrorBoundary as ErrorBoundary,
	RootLayout as default,
} from "~/pages/shell/root-layout";

export const unstable_settings = { anchor: "(tabs)" };
