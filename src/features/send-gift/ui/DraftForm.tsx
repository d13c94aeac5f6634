import {ScrollView, StyleSheet, View} from 'react-native';
import {lengthOfMessage, MESSAGE_LIMIT, TEMPLATE_KEYS} from '../../../entities/gift';
import {useStrings} from '../../../shared/i18n';
import {
  Chip,
  ChipChoices,
  layout,
  LiveText,
  Notice,
  SectionTitle,
  TextField,
} from '../../../shared/ui';
import type {Draft} from '../model/useDraft';

export function DraftForm({draft}: {draft: Draft}) {
  const {gift, common} = useStrings();
  const length = lengthOfMessage(draft.text);
  const tooLong = length > MESSAGE_LIMIT;

  return (
    <>
      <ChipChoices
        label={gift.template}
        options={TEMPLATE_KEYS}
        chosen={draft.template}
        labelOf={key => gift.templateNames[key]}
        onChoose={draft.chooseTemplate}
      />
      {/* No maxLength: it would cut pasted text and break off a syllable being composed. */}
      <TextField
        multiline
        labelHidden
        label={gift.message}
        placeholder={gift.messageHint}
        value={draft.text}
        onChangeText={draft.type}
        note={tooLong ? {text: gift.tooMany(length - MESSAGE_LIMIT), problem: true} : undefined}
        counter={`${length}/${MESSAGE_LIMIT}`}
      />
      {draft.failure && <Notice problem text={common.notSaved(common.cause(draft.failure))} />}
      {draft.canUndo && (
        <View style={layout.row}>
          <LiveText kind="small" tone="secondary" style={layout.fill}>
            {gift.replaced}
          </LiveText>
          <Chip label={common.undo} onPress={draft.undo} />
        </View>
      )}
      {draft.sentMessages.length > 0 && (
        <View style={layout.stack}>
          <SectionTitle>{gift.sentBefore}</SectionTitle>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={layout.row}>
            {draft.sentMessages.map(message => (
              <View key={message} style={styles.sent}>
                <Chip label={message} onPress={() => draft.reuse(message)} />
              </View>
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({sent: {maxWidth: 220}});
