// An address becomes a pin only when the editor has seen it on the map and confirmed it.
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VALLEY_CENTER } from '#core/valley/distance.js';
import { Beside, Entry, FormPart, Note } from '../../components/console/fields';
import { PinPicker } from '../../components/explore/PinPicker';
import { Button, ChipGroup, Failure, Notice, Row, Tag } from '../../components/ui';
import { useGeocode } from '../../data/console';

export function AddressPart() {
  const { t } = useTranslation('console');
  const { formState, trigger } = useFormContext();
  const { value: pin, onChange: setPin } = useController({ name: 'pin' }).field;
  const [addressLine, town] = useWatch({ name: ['addressLine', 'town'] });
  const error = formState.errors.lat ?? formState.errors.lng;
  const { pin: savedPin, ...saved } = formState.defaultValues;
  const isRetyped = addressLine !== saved.addressLine || town !== saved.town;

  function changePin(next) {
    setPin(next);
    if (error) trigger();
  }
  const propose = ({ lat, lng }) => changePin({ lat, lng, confirmed: false });

  const lookUp = useGeocode({ onSuccess: ([best]) => best && propose(best) });
  const find = () =>
    addressLine.trim() && lookUp.mutate([addressLine, town].filter((part) => part.trim()).join(', '));
  // A pin that was confirmed for one address says nothing of another.
  const entry = {
    onChangeText() {
      lookUp.reset();
      if (pin?.confirmed) propose(pin);
    },
    onBlur: () => lookUp.isIdle && !pin?.confirmed && isRetyped && find(),
    onSubmitEditing: find,
  };
  const candidates = lookUp.data;

  return (
    <FormPart title={t('part.address')}>
      <Beside>
        <Entry name="addressLine" {...entry} />
        <Entry name="town" {...entry} />
      </Beside>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="search"
          title={t('pin.find')}
          busy={lookUp.isPending}
          disabled={!addressLine.trim()}
          onPress={find}
        />
        {!pin && (
          <Button
            compact
            variant="quiet"
            title={t('pin.byHand')}
            onPress={() => changePin({ ...VALLEY_CENTER, confirmed: false, unmoved: true })}
          />
        )}
      </Row>
      <Failure error={lookUp.error} />
      {candidates?.length === 0 && (
        <Notice tone="amber" title={t('pin.unknown.title')} message={t('pin.unknown.message')} />
      )}
      {candidates?.length > 0 && (
        <ChipGroup
          label={t('pin.matches', { count: candidates.length })}
          options={candidates.map(({ label }, index) => ({ value: index, title: label }))}
          value={candidates.findIndex(({ lat, lng }) => lat === pin?.lat && lng === pin?.lng)}
          onChange={(at) => propose(candidates[at])}
        />
      )}
      {pin && <PinPicker label={t('field.pin.label')} position={pin} onChange={propose} />}
      {pin?.confirmed && <Tag tone="success" icon="checkmark-circle" title={t('pin.confirmed')} />}
      {pin && !pin.confirmed && (
        <Row wrap>
          <Button
            compact
            icon="checkmark"
            title={t('pin.confirm')}
            disabled={pin.unmoved}
            onPress={() => changePin({ ...pin, confirmed: true })}
          />
          <Button
            compact
            variant="quiet"
            title={t(savedPin ? 'pin.revert' : 'pin.drop')}
            onPress={() => changePin(savedPin)}
          />
        </Row>
      )}
      <Note
        error={error}
        problem={t(pin?.confirmed ? 'pin.farAway' : 'pin.unconfirmed')}
        hint={!pin?.confirmed && t(pin ? 'pin.moveIt' : 'pin.needed')}
      />
    </FormPart>
  );
}
