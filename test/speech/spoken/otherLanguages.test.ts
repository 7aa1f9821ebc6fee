import { say } from './say';

test.each([
  ['es', 'el Sr. Mora debe 21.016 €', 'el señor Mora debe veintiún mil dieciséis euros'],
  ['es', '300 barcas', 'trescientas barcas'],
  ['es', 'Isabel II y la 3.ª flota', 'Isabel segunda y la tercera flota'],
  ['fr', 'Mme Brun part à 21h05', 'madame Brun part à vingt et une heures cinq'],
  ['fr', 'le XVIe siècle', 'le seizième siècle'],
  ['fr', '12 500 km', 'douze mille cinq cents kilomètres'],
  ['de', 'am 9. Juni 1815', 'am neunten Juni achtzehnhundertfünfzehn'],
  ['de', 'das 3. Haus, d. h. Nr. 5', 'das dritte Haus, das heißt Nummer fünf'],
  ['de', 'um 8.15 Uhr', 'um acht Uhr fünfzehn'],
  ['de', 'in den 1920ern', 'in den neunzehnhundertzwanzigern'],
  ['it', 'il XV secolo', 'il quindicesimo secolo'],
  ['it', 'il dott. Bassi pesa 80,5 kg', 'il dottor Bassi pesa ottanta virgola cinque chilogrammi'],
  ['pt', 'R$ 19 por 2 horas', 'dezenove reais por duas horas'],
  ['pt', '1.200.000.000', 'um bilhão e duzentos milhões'],
  ['fr', '8 / 2 = 4', 'huit divisé par deux égale quatre'],
  ['nl', 'de 3e keer, bijv. 12%', 'de derde keer, bijvoorbeeld twaalf procent'],
  ['pl', '3 maja 1791 r.', 'trzeciego maja tysiąc siedemset dziewięćdziesiątego pierwszego roku.'],
  ['pl', '22 zł i 21 km', 'dwadzieścia dwa złote i dwadzieścia jeden kilometrów'],
  ['ru', '3 мая 1703 г.', 'третьего мая тысяча семьсот третьего года.'],
  ['ru', 'в 47-м году', 'в сорок седьмом году'],
  ['ru', 'Глава III', 'Глава третья'],
  ['ru', '1,5 кг', 'одна целая пять десятых килограмма'],
  ['hi', '१९४७ में', 'उन्नीस सौ सैंतालीस में'],
  ['zh', '2008年有2个人，占12%。', '二零零八年有两个人， 占百分之十二。'],
  ['ja', '２５％の人', '二十五パーセントの人'],
])('%s: %s is said "%s"', (language, text, spoken) => {
  expect(say(text, { language })).toBe(spoken);
});
