import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { Column, Row } from '../../common/Layout';
import { Pill } from '../../common/Pills';
import { TextField } from '../../common/TextField';

export function SearchAndSort() {
  const { t } = useTranslation();
  const { searchField, view, setSort } = useDesk();
  const byName = view.sort === 'name';
  return (
    <Row gap="small" style={useAtDesk() && styles.atDesk}>
      <Column grow>
        <TextField {...searchField} placeholder={t('desk.searchHint')} labelHidden />
      </Column>
      <Pill
        role="checkbox"
        label={t('desk.byName')}
        selected={byName}
        onPress={() => setSort(byName ? 'attention' : 'name')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ atDesk: { flexBasis: 420, flexShrink: 1, minWidth: 220 } });
