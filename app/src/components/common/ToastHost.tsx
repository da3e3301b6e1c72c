import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

function ToastBody({ message, failed }: { message?: string; failed?: boolean }) {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.toast}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone={failed ? 'bad' : 'good'} />
      <AppText>{message}</AppText>
    </Row>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastBody message={text1} failed />,
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 60} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: SPACE.page,
    padding: SPACE.page,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
}));
