import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../theme/layout';
import type {Option} from '../types/option';
import {matchesSearch} from '../utils/search';
import {CheckGlyph} from './glyphs';
import {Icon} from './Icon';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SelectSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  searchable?: boolean;
}

function OptionRow<Value>({
  option,
  value,
  onChange,
}: Omit<OptionListProps<Value>, 'options'> & {option: Option<Value>}) {
  const isSelected = option.value === value;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(option.value)}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-field px-4 py-2 ${isSelected ? 'bg-tonal' : ''}`}>
      <View className="flex-1">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>
        {!!option.description && (
          <Text variant="detail" color="soft">
            {option.description}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={CheckGlyph} />}
    </Touchable>
  );
}

function SearchableOptionList<Value>({options, value, onChange}: OptionListProps<Value>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, searchText),
  );
  return (
    <>
      <SearchField
        label={t('actions.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-5 mb-2"
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => <OptionRow option={item} value={value} onChange={onChange} />}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ListEmptyComponent={
          <Text color="soft" className="py-8 text-center">
            {t('states.noMatches')}
          </Text>
        }
      />
    </>
  );
}

/** A sheet of options that closes when one is chosen. */
export function SelectSheet<Value>({
  options,
  value,
  onChange,
  searchable = false,
  ...sheetProps
}: SelectSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} size={searchable ? 'tall' : 'content'}>
      {searchable ? (
        <SearchableOptionList options={options} value={value} onChange={selectValue} />
      ) : (
        <View role="radiogroup">
          {options.map(option => (
            <OptionRow
              key={String(option.value)}
              option={option}
              value={value}
              onChange={selectValue}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
