import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useImageDataUri } from '../../hooks/useImageDataUri';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { pickLogo } from '../../services/logo';
import { saveLogo, updateBusinessProfile } from '../../store/thunks/shopThunks';
import { useSurfaceStyles } from '../../styles/surfaceStyles';

/** A chosen or removed logo is saved at once. */
export function LogoCard({ logoUri }: { logoUri?: string }): ReactElement {
  const styles = useSurfaceStyles();
  const dispatch = useAppDispatch();
  const { imagePicker } = useServices().adapters;
  const logoDataUri = useImageDataUri(logoUri);
  const selection = useAction(async () => {
    const logo = await pickLogo(imagePicker);
    if (logo) {
      await dispatch(saveLogo(logo));
    }
  });
  const removal = useAction(() => dispatch(updateBusinessProfile({ logoUri: undefined })));
  return (
    <Card title={t('profile.logo')} icon="image-outline">
      {!!logoDataUri && (
        <View style={styles.imageFrame}>
          <Image
            source={{ uri: logoDataUri }}
            resizeMode="contain"
            alt={t('profile.logo')}
            style={styles.image}
          />
        </View>
      )}
      <ButtonRow>
        <ActionButton variant="outline" title={t('profile.chooseLogo')} onPress={selection.run} />
        {!!logoUri && (
          <ActionButton variant="danger" title={t('profile.removeLogo')} onPress={removal.run} />
        )}
      </ButtonRow>
    </Card>
  );
}
