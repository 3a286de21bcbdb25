import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import type { Services } from "~/core/create-services";
import { ServicesProvider } from "~/state/services";

interface AppProvidersProps {
	services: Services;
	children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ServicesProvider services={services}>{children}</ServicesProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
