import { AccountService } from "../account/account-service";
import { SubscriptionService } from "../account/subscription-service";
import type { ApiClient } from "../api/api-client";
import type { LibraryServices } from "../create-library-services";
import { BackupService } from "./backup-service";

export interface BackupServices {
	account: AccountService;
	subscription: SubscriptionService;
	backup: BackupService;
}

export async function createBackupServices(
	dependencies: LibraryServices & { api: ApiClient },
): Promise<BackupServices> {
	const account = new AccountService(dependencies);
	await account.load();
	// Keeps a user who rarely opens Backup signed in. After a failure, the next request tries again.
	account.refreshIfDue().catch(() => undefined);
	return {
		account,
		subscription: new SubscriptionService({ ...dependencies, account }),
		backup: new BackupService({ ...dependencies, account }),
	};
}
