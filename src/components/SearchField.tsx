import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CloseGlyph} from './glyphs';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextInput, type TextInputProps} from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({label, className = '', ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-full bg-ink/[0.07] pl-4 pr-1 ${className}`}>
      <Icon icon={SearchNormal1} color="soft" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CloseGlyph}
          variant="plain"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
