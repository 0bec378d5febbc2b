import { SERVICE_COLORS, withLooks, type Service } from '@barbershop/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { FormField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { serviceColors } from '@/theme/service-colors';
import { colors, radius, size, space } from '@/theme/tokens';
import type { useServiceForm } from './service-form';

interface Props {
  form: ReturnType<typeof useServiceForm>;
  /** Left out for a new one. */
  service?: Service;
  services: Service[];
}

/** How the service shows in the calendar. Both fields show the default until the owner chooses. */
export function LookFields({ form, service, services }: Props) {
  const { t } = useTranslation('glance');
  const { control } = form.field('color');
  const name = useWatch({ control, name: 'name' }).trim();
  const { field } = useController({ control, name: 'color' });
  const draft = { id: service?.id, name, color: null, shortLabel: null };
  const usual = withLooks(
    service
      ? services.map((other) => (other.id === service.id ? draft : other))
      : [...services, draft],
  ).find(({ id }) => id === draft.id)?.look;
  const chosen = field.value ?? usual?.color;

  return (
    <>
      <FormField
        {...form.field('shortLabel')}
        label={t('serviceLook.label')}
        hint={t('serviceLook.labelHint')}
        placeholder={name && usual?.label}
        autoComplete="off"
      />
      <Stack gap="xs">
        <Text variant="label">{t('serviceLook.color')}</Text>
        <Row
          wrap
          gap="none"
          role="radiogroup"
          aria-label={t('serviceLook.color')}
        >
          {SERVICE_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`serviceLook.colors.${color}`)}
              aria-checked={color === chosen}
              onPress={() => field.onChange(color)}
              style={styles.hitArea}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: serviceColors[color] },
                ]}
              >
                {color === chosen && (
                  <Icon name="check" color={colors.onAccent} />
                )}
              </View>
            </Touchable>
          ))}
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  hitArea: {
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    borderRadius: radius.full,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
