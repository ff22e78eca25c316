import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dropdown, FormField, IconButton, Row } from '../../components';
import { useProfile } from '../../hooks';
import { colors, fonts } from '../../theme';

// The least that each picker needs. Where both don't fit, each takes a line.
const CENTRE_WIDTH = 168;
const BRAND_WIDTH = 142;

export function SearchForm({ form, search, disabled, onSubmit }) {
  const { t } = useTranslation();
  const { approvedCentres } = useProfile();
  const { fontScale } = useWindowDimensions();
  const { centre } = search;
  return (
    <>
      {centre && (
        <Row wrap>
          <Dropdown
            bare
            label={t('search.centre')}
            options={approvedCentres.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={centre.id}
            disabled={disabled}
            onChange={search.chooseCentre}
            style={[styles.centre, { flexBasis: CENTRE_WIDTH * fontScale }]}
          />
          <Dropdown
            bare
            label={t('search.brand')}
            options={[
              { value: '', label: t('search.allBrands') },
              ...centre.brands.map(brand => ({ value: brand, label: brand })),
            ]}
            value={search.brand}
            disabled={disabled}
            onChange={search.chooseBrand}
            style={[styles.brand, { flexBasis: BRAND_WIDTH * fontScale }]}
          />
        </Row>
      )}
      <FormField
        form={form}
        name="part"
        aria-label={t('search.partNumber')}
        placeholder={t('search.partNumber')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus
        disabled={disabled}
        aria-disabled={disabled}
        onSubmitEditing={onSubmit}
        fontFamily={fonts.bold}
        inputStyle={styles.field}
        right={
          <IconButton
            icon="magnify"
            label={t('search.submit')}
            color={colors.inverse}
            disabled={disabled}
            onPress={onSubmit}
            style={[styles.submit, disabled && styles.disabled]}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 20, flexShrink: 1 },
  brand: { flexGrow: 1, flexShrink: 1 },
  field: {
    height: 56,
    fontSize: 17,
    backgroundColor: colors.card,
  },
  submit: { marginRight: 6, backgroundColor: colors.action },
  disabled: { backgroundColor: colors.inset },
});
