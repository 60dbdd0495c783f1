import { licenceCategoriesIn } from '@freight/domain/licence';
import { StyleSheet, View } from 'react-native';
import { PolicyLink } from '../../components/account/PolicyLink';
import { Button, Section } from '../../components/base';
import { toast } from '../../components/feedback';
import { FormCheckbox } from '../../components/forms/FormCheckbox';
import { FormDate, FormPicker, FormPills, FormText } from '../../components/forms/FormFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { nationalIdMask, phoneMask } from '../../components/forms/masks';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { useDeleteAccount, useSignOut } from '../../hooks/accounts/useLeaving';
import { PROFILE_DRAFT, useProfileForm } from '../../hooks/accounts/useProfileForm';
import { useRegion } from '../../hooks/useCore';
import { useToday } from '../../hooks/useToday';
import { ChatButton } from '../chat/ChatButton';
import { FormPhoto } from '../photos/FormPhoto';

const ROLE_CHOICES = { driver: ['driver'], owner: ['owner'], both: ['driver', 'owner'] };

// Setup has no Account tab, and someone who chose the wrong Google account needs a way out.
function WaysOut() {
  const [signOut, signingOut] = useSignOut();
  const [deleteAccount, deleting] = useDeleteAccount();
  return (
    <View style={styles.waysOut}>
      <Button variant="link" title={t('account.signOut')} busy={signingOut} onPress={signOut} />
      <Button
        variant="link"
        title={t('account.deleteAccount')}
        busy={deleting}
        onPress={deleteAccount}
      />
    </View>
  );
}

/** `saved` stays a choice if the list lacks it, since another category is a new licence. */
function LicenceCategory({ saved, isOptional }) {
  const categories = licenceCategoriesIn(useRegion());
  const field = {
    name: 'licenceCategory',
    label: t('account.licenceCategory'),
    hint: t('account.licenceCategoryHint'),
  };
  if (!categories) return <FormText {...field} upperCase />;
  const options = [
    ...categories.map((value) => ({
      value,
      label: `${value} · ${t(`account.licenceCovers.${value[1]}`)}, ${t(`account.licenceUse.${value[0]}`)}`,
    })),
    saved && !categories.includes(saved) && { value: saved, label: saved },
    isOptional && { value: '', label: t('account.noLicence') },
  ];
  return <FormPicker {...field} options={options.filter(Boolean)} />;
}

export function ProfileScreen({ navigation, route }) {
  const isSetup = route.name === 'ProfileSetup';
  const today = useToday();

  function onSaved() {
    if (isSetup) return;
    toast(t('account.profileSaved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useProfileForm({ isSetup, onSaved });
  const onlyOwns = String(form.watch('roles')) === 'owner';
  const roles = Object.entries(ROLE_CHOICES).map(([name, value]) => ({
    value,
    label: t(`account.roles.${name}`),
  }));

  return (
    <FormScreen
      form={form}
      openAt={route.params?.field}
      title={t(isSetup ? 'account.setupTitle' : 'account.editProfile')}
      onBack={isSetup ? undefined : navigation.goBack}
      action={isSetup && <ChatButton />}
    >
      {isSetup && <Text color="secondaryText">{t('account.setupIntro')}</Text>}
      <FormText name="fullName" label={t('account.fullName')} autoComplete="name" />
      <FormText
        name="nationalId"
        label={t('account.nationalId')}
        inputMode="numeric"
        mask={nationalIdMask}
      />
      <FormText
        name="phone"
        label={t('account.phone')}
        inputMode="tel"
        autoComplete="tel"
        mask={phoneMask}
      />
      <FormPills name="roles" label={t('account.role')} options={roles} />
      <Section title={t('account.licence')} style={styles.section}>
        {onlyOwns && (
          <Text variant="caption" color="secondaryText">
            {t('account.licenceOptional')}
          </Text>
        )}
        <FormText name="licenceNumber" label={t('account.licenceNumber')} upperCase />
        <LicenceCategory saved={form.theirs.licenceCategory} isOptional={onlyOwns} />
        <FormDate
          name="licenceExpiry"
          label={t('account.licenceExpiry')}
          min={today}
          clearable={onlyOwns}
        />
        <FormPhoto
          name="licencePhotoId"
          label={t('account.licencePhoto')}
          formKey={PROFILE_DRAFT}
        />
      </Section>
      {isSetup && (
        <Section title={t('account.privacy')}>
          <FormCheckbox name="consented" label={t('account.consent')} />
          <PolicyLink style={styles.policy} />
        </Section>
      )}
      {isSetup && <WaysOut />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  policy: { alignSelf: 'flex-start', marginLeft: space.lg + space.xxs, marginTop: -space.xs },
  waysOut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
});
