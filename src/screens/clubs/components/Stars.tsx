import {MAX_REVIEW_STARS} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, type FieldProps} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {StarGlyph} from '../../../components/StarGlyph';
import {Touchable} from '../../../components/Touchable';

const STAR_COUNTS = Array.from({length: MAX_REVIEW_STARS}, (_, index) => index + 1);

function Star({isFilled, size}: {isFilled: boolean; size: number}) {
  return <Icon icon={StarGlyph} color={isFilled ? 'link' : 'soft'} size={size} bold={isFilled} />;
}

export function Stars({value}: {value: number}) {
  const {t} = useTranslation('clubs');
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', {count: value})}
      className="flex-row gap-0.5">
      {STAR_COUNTS.map(count => (
        <Star key={count} isFilled={count <= value} size={14} />
      ))}
    </View>
  );
}

interface StarsFieldProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
}

export function StarsField({value, onChange, ...fieldProps}: StarsFieldProps) {
  const {t} = useTranslation('clubs');
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row">
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t('reviews.stars', {count})}
            onPress={() => onChange(count)}
            className="h-12 w-12 items-center justify-center">
            <Star isFilled={count <= value} size={36} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
