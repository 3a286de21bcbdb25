import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CheckGlyph } from "~/primitives/glyphs";
import { Icon, type IconComponent } from "~/primitives/icon";
import { SheetHeader, type SheetHeaderProps, SheetRow } from "./sheet-parts";
import { openSheet } from "./sheet-stack";

export interface SheetOption<Value> {
	value: Value;
	label: string;
	description?: string;
	icon?: IconComponent;
	leading?: ReactNode;
}

interface OptionListProps<Value> {
	options: readonly SheetOption<Value>[];
	selectedValue: Value;
	onSelect: (value: Value) => void;
}

export function OptionList<Value>({
	options,
	selectedValue,
	onSelect,
}: OptionListProps<Value>): ReactElement {
	return (
		<View role="radiogroup">
			{options.map(({ value, ...option }) => (
				<SheetRow
					key={option.label}
					{...option}
					role="radio"
					aria-checked={value === selectedValue}
					onPress={() => onSelect(value)}
					trailing={value === selectedValue && <Icon icon={CheckGlyph} size={20} color="accent" />}
				/>
			))}
		</View>
	);
}

export function showOptionSheet<Value>({
	options,
	selectedValue,
	onSelect,
	...header
}: OptionListProps<Value> & SheetHeaderProps): void {
	openSheet(header.title, (close) => (
		<>
			<SheetHeader {...header} />
			<OptionList
				options={options}
				selectedValue={selectedValue}
				onSelect={(value) => {
					close();
					onSelect(value);
				}}
			/>
		</>
	));
}
