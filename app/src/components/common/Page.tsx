import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { useCramped } from '../../hooks/useCramped';
import { ConnectionStrip } from './ConnectionStrip';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface PageProps extends Partial<PageHeaderProps> {
  children: ReactNode;
  /** Stands in place of the title bar. */
  header?: ReactNode;
  /** A status line that stays below the header. */
  pinned?: ReactNode;
  /** The main actions, kept in reach below the scrolling content. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Fills the window and never scrolls or shifts: for running tests, and for screens with their own list. */
  fixed?: boolean;
  maxWidth?: number;
  scrollRef?: Ref<ScrollView>;
}

export function Page({
  title,
  onBack,
  action,
  children,
  header,
  pinned,
  footer,
  onRefresh,
  fixed,
  maxWidth = COLUMN_WIDTH,
  scrollRef,
}: PageProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const footerScrolls = useCramped() && !fixed;
  const [refreshing, setRefreshing] = useState(false);
  const column = [styles.column, { maxWidth }];

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {!fixed && <ConnectionStrip mayReload={aboveTabs} />}
      {header && <View style={column}>{header}</View>}
      {title && (
        <View style={column}>
          <PageHeader title={title} onBack={onBack} action={action} />
          {pinned}
        </View>
      )}
      {fixed ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          // A keyboard can scroll only what it can focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.accent} />
          }
        >
          {children}
          {footer && footerScrolls && <View style={styles.actions}>{footer}</View>}
        </ScrollView>
      )}
      {footer && !footerScrolls && <View style={[column, styles.actions, styles.footer]}>{footer}</View>}
      {!aboveTabs && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.page, paddingTop: SPACE.small, gap: SPACE.gap },
  actions: { gap: SPACE.small },
  footer: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.gap },
}));
