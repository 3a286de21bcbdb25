import { formatLyrics } from "~/core/lyrics/format-lyrics";

const FIRST_LINE_MS = 2000;

function syncLines(lineDurationMs: number, texts: string[]): string {
	return formatLyrics(
		texts.map((text, index) => ({ timeMs: FIRST_LINE_MS + index * lineDurationMs, text })),
	);
}

export const CAFE_LYRICS = syncLines(2500, [
	"The shutters open on the bay",
	"A spoon goes round, the gulls complain",
	"You fold the map and put it away",
	"We were never going to catch that train",
	"Café del mar, pour it slow",
	"There's nowhere else we have to go",
	"The ferry draws a line in blue",
	"And rubs it out by half past two",
	"The waiter hums, the awning sighs",
	"There's salt and sunlight in your eyes",
	"Café del mar, pour it slow",
	"There's nowhere else we have to go",
	"Leave the coins beside the cup",
	"The tide will come and count them up",
	"Despacio, corazón",
	"The evening keeps the lanterns on",
]);

export const SIESTA_LYRICS = syncLines(3000, [
	"Duerme la plaza bajo el limón",
	"Nadie pregunta qué hora es",
	"Una guitarra en el balcón",
	"Deja la prisa para después",
	"Sombra de agosto, quédate aquí",
	"Toda la tarde es para ti",
]);

export const POSTCARD_LYRICS = `I bought a card with the harbour on it
And carried it round all day
There's only room for a line or two
And too much I meant to say

So here's the weather, warm and clear
And here's the view, and I wish you were here`;

export const SQUARE_LYRICS = syncLines(3000, [
	"A blue square waits beside the door",
	"A red circle rolls across the floor",
	"You are all corners, I am all curve",
	"We get the picture we deserve",
	"Hang us together on the wall",
	"We hardly look like shapes at all",
]);

export const TRIANGLE_LYRICS = syncLines(3000, [
	"Trois côtés, un matin d'été",
	"Un peu de jaune sur le papier",
	"Je trace un toit, tu vois la mer",
	"Une voile dans la lumière",
	"Tourne la page, recommençons",
	"Trois petits traits, une chanson",
]);

export const TIDE_LYRICS = syncLines(3000, [
	"The river lays its silver down",
	"A mile beyond the sleeping town",
	"We walk where boats were floating last",
	"And read the ribs the water cast",
	"Low tide, low tide, stay a while",
	"The sea can spare another mile",
]);

export const MARZIPAN_LYRICS = syncLines(3000, [
	"Almond moon in a paper box",
	"Sugar dust on the kitchen clocks",
	"I saved the sweetest one for you",
	"Then Tuesday came, and I ate that too",
	"Marzipan, oh marzipan",
	"I'll love you the best I can",
]);
