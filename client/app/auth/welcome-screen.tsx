import { LOCALES } from '@barbershop/core';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { Image } from '@/components/image';
import { Row, Stack } from '@/components/layout';
import { OfflineNotice } from '@/components/offline-notice';
import { Text } from '@/components/text';
import { useLocale } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { colors, gradients, tones } from '@/theme/tokens';
import { useOpenedInvite } from '../invite/opened-invite';
import { WelcomeInvite } from '../invite/welcome-invite';
import type { AuthScreenProps } from './routes';
import { SampleSalon } from './sample-salon';
import { GlassButton, RoleCard } from './welcome-parts';
import { styles } from './welcome-styles';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t, i18n } = useTranslation(['auth', 'common', 'invite']);
  const invite = useOpenedInvite();
  const current = useLocale();
  return (
    <LinearGradient colors={gradients.welcome} style={styles.fill}>
      {useIsFocused() && <StatusBar style="light" />}
      <SafeAreaView role="main" style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row style={styles.language}>
            {LOCALES.filter((locale) => locale !== current).map((locale) => (
              <GlassButton
                key={locale}
                icon="globe"
                label={LANGUAGE_NAMES[locale]}
                onPress={() => void i18n.changeLanguage(locale)}
              />
            ))}
          </Row>
          <Stack gap="xs" style={styles.hero}>
            <Image source={logo} accessibilityLabel="" style={styles.logo} />
            <Text
              variant="title"
              color={colors.onAccent}
              style={styles.appName}
            >
              {t('common:appName')}
            </Text>
            <Text
              variant="name"
              color={colors.onAccent}
              centered
              style={styles.tagline}
            >
              {t('welcome.tagline')}
            </Text>
          </Stack>
          <OfflineNotice />
          {invite.code ? (
            <WelcomeInvite
              code={invite.code}
              onSignUp={() => navigation.navigate('SignUp', { role: 'client' })}
            />
          ) : (
            <>
              <RoleCard
                title={t('welcome.owner')}
                description={t('welcome.ownerHint')}
                icon="scissors"
                tone={tones.staff}
                onPress={() => navigation.navigate('SignUp', { role: 'owner' })}
              />
              <RoleCard
                title={t('welcome.client')}
                description={t('welcome.clientHint')}
                icon="user"
                tone={tones.client}
                onPress={() =>
                  navigation.navigate('SignUp', { role: 'client' })
                }
              />
            </>
          )}
          <GlassButton
            label={t('signIn.title')}
            icon="log-in"
            onPress={() => navigation.navigate('SignIn')}
            style={[styles.framed, styles.main]}
          />
          {invite.code ? (
            <GlassButton
              label={t('invite:notNow')}
              icon="x"
              onPress={invite.forget}
            />
          ) : (
            <>
              <GlassButton
                label={t('welcome.staff')}
                icon="mail"
                onPress={() => navigation.navigate('SignUp', { role: 'staff' })}
              />
              <SampleSalon />
            </>
          )}
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}
