import { wordSet } from '../../../utils/wordLists';

export const QUEENS = wordSet(`
  anne catherine elizabeth isabella margaret margrethe mary victoria cleopatra isabel juana maría
  maria catalina catarina élisabeth elisabeth katharina elisabetta caterina giovanna elżbieta
  katarzyna екатерина елизавета анна`);

export const KINGS_AND_POPES = wordSet(`
  albert alexander alfonso amenhotep baldwin benedict boniface charles christian clement
  constantine darius david edward ferdinand francis frederick george gregory gustav harold henry
  innocent ivan james john joseph julius leo leopold louis ludwig maximilian mehmed napoleon
  nicholas otto paul peter philip pius ptolemy ramesses ramses richard robert sixtus stephen
  thutmose urban wilhelm william xerxes carlos felipe fernando enrique juan pablo luis pedro
  françois henri napoléon philippe friedrich heinrich karl franz carlo emanuele federico umberto
  paolo pio joão manuel afonso willem filips jan paweł kazimierz zygmunt władysław bolesław mieszko
  пётр петр александр николай иван павел`);
