import { toCardinal } from 'n2words/hi-IN';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDigits } from '../amounts';
import type { Language, Rule } from '../language';

const MONTHS = [...wordSet('जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर')];

function year(value: number): string {
  if (value < 1100 || value >= 2000) return toCardinal(value);
  const rest = value % 100;
  return `${toCardinal(Math.floor(value / 100))} सौ ${rest ? toCardinal(rest) : ''}`.trim();
}

const sayOrdinal: Rule = ({ core }) => {
  const [, digits, ending] = /^(\d{1,4})(वाँ|वां|वीं|वें)$/.exec(core) ?? [];
  return digits && toCardinal(Number(digits)) + ending;
};

export const hindi: Language = {
  numberRules: [sayOrdinal],
  decimalMark: '.',
  cardinal: toCardinal,
  decimal: (whole, digits) => `${toCardinal(whole)} दशमलव ${sayDigits(digits, toCardinal)}`,
  time: (hours, minutes) => `${toCardinal(hours)} ${minutes ? toCardinal(minutes) : ''}`.trim(),
  date: (day, month, value) => `${toCardinal(day)} ${MONTHS[month - 1]} ${year(value)}`,
  year,
  signs: wordTable(`
    &=और, +=प्लस, −=माइनस, –=से, ==बराबर, ×=गुणा, ÷=बटा, @=ऐट, .=डॉट, /=स्लैश, 1/2=आधा,
    1/3=एक तिहाई, 1/4=एक चौथाई, 3/4=तीन चौथाई`),
  units: wordTable(`
    ₹=रुपया|रुपये, रु=रुपया|रुपये, Rs=रुपया|रुपये, $=डॉलर, €=यूरो, £=पाउंड, %=प्रतिशत, °=डिग्री,
    °C=डिग्री सेल्सियस, km=किलोमीटर, किमी=किलोमीटर, कि.मी=किलोमीटर, m=मीटर, cm=सेंटीमीटर,
    सेमी=सेंटीमीटर, kg=किलोग्राम, किग्रा=किलोग्राम`),
  coins: wordTable('₹=पैसा|पैसे'),
  abbreviations: wordTable('डॉ=डॉक्टर, प्रो.=प्रोफ़ेसर, पं.=पंडित, पृ.=पृष्ठ, ई.पू.=ईसा पूर्व'),
  numberedThings: wordSet('अध्याय भाग खंड'),
};
