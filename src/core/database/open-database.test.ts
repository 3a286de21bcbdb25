import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
	"a migration that a kill interrupts at write %i finishes at the next launch",
	async (writeNumber) => {
		const kill = getDevice().killAtWrite(writeNumber);
		getDevice().launch();
		await kill;
		const { sources } = await getDevice().launch();
		expect(sources.list.get()).toMatchObject([{ id: "local" }]);
	},
);

test("a database from a newer release is refused", async () => {
	const { database } = await getDevice().launch();
	await database.run("PRAGMA user_version = 999");
	await expect(getDevice().relaunch()).rejects.toThrow("user_version 999");
});

test("a failed transaction rolls back its own writes and no other caller's", async () => {
	const { database, playlists } = await getDevice().launch();
	const failedTransaction = database.runTransaction(async (transaction) => {
		await transaction.run("INSERT INTO playlists VALUES ('id', 'Lost', 'lost', 'custom', 0, 0)");
		throw new Error("Expected failure.");
	});
	await Promise.allSettled([failedTransaction, playlists.createPlaylist("Kept")]);
	expect(await database.queryAll("SELECT name FROM playlists")).toEqual([{ name: "Kept" }]);
});
