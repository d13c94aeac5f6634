import {StyleSheet, View} from 'react-native';
import {footerOf} from '../../../entities/gift';
import {FramedPhoto, type Voucher} from '../../../entities/voucher';
import {selectLanguage, useAppSelector} from '../../../shared/store';
import {AppText, Perforation, Ticket} from '../../../shared/ui';

export function GiftPreview({voucher, message}: {voucher: Voucher; message: string}) {
  const language = useAppSelector(selectLanguage);
  const words = message.trim();
  return (
    <Ticket>
      {voucher.photo && (
        <>
          <FramedPhoto photo={voucher.photo} height={208} />
          <Perforation />
        </>
      )}
      <View style={styles.text}>
        {words !== '' && <AppText>{words}</AppText>}
        <AppText kind="small" tone="secondary">
          {footerOf(voucher, language)}
        </AppText>
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({text: {gap: 8, padding: 12}});
