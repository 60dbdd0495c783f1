import { profileSchema } from '@freight/domain/schemas/profile';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Section } from '../../components/base';
import { toast } from '../../components/feedback';
import { FormDate, FormPills, FormText } from '../../components/forms/FormFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { nationalIdMask, phoneMask } from '../../components/forms/masks';
import { t } from '../../content';
import { trueNow } from '../../content/format';
import { space, Text } from '../../design-system';
import { useDeleteAccount, useSignOut } from '../../hooks/accounts/useLeaving';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useCommands, useRegion, useUserId } from '../../hooks/useCore';
import { useToday } from '../../hooks/useToday';
import { selectProfile } from '../../services/features/accounts/selectors';
import { ChatButton } from '../chat/ChatButton';
import { FormPhoto } from '../photos/FormPhoto';

const DRAFT = 'profile';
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

export function ProfileScreen({ navigation, route }) {
  const isSetup = route.name === 'ProfileSetup';
  const { accounts } = useCommands();
  const userId = useUserId();
  const profile = useSelector(selectProfile);
  const region = useRegion();
  const today = useToday();
  const schema = useMemo(() => profileSchema({ region, now: trueNow }), [region]);

  async function onSave(values, seen) {
    const { refusal } = await accounts.save({
      kind: 'profile',
      id: userId,
      values,
      seen,
      draftKey: DRAFT,
    });
    if (refusal || isSetup) return refusal;
    toast(t('account.profileSaved'));
    if (navigation.isFocused()) navigation.goBack();
    return null;
  }

  const form = useDraftForm({ kind: 'profile', draftKey: DRAFT, schema, record: profile, onSave });
  const onlyOwns = String(form.watch('roles')) === 'owner';
  const roles = Object.entries(ROLE_CHOICES).map(([name, value]) => ({
    value,
    label: t(`account.roles.${name}`),
  }));

  return (
    <FormScreen
      form={form}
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
        <FormText
          name="licenceCategory"
          label={t('account.licenceCategory')}
          hint={t('account.licenceCategoryHint')}
          upperCase
        />
        <FormDate
          name="licenceExpiry"
          label={t('account.licenceExpiry')}
          min={today}
          clearable={onlyOwns}
        />
        <FormPhoto name="licencePhotoId" label={t('account.licencePhoto')} formKey={DRAFT} />
      </Section>
      {isSetup && <WaysOut />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  waysOut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
});
