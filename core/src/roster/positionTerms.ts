import type { Language } from '../locales/languages';
import type { Position } from '../records/player';

/** Space-separated letters and words. Case and diacritics are not compared. */
export const POSITION_TERMS: Record<Language, Record<Position, string>> = {
  en: {
    G: 'g gk goal goalie goalies goaltender goaltenders goalkeeper goalkeepers keeper netminder netminders tender',
    D: 'd ld rd def defense defence defenseman defenceman defensemen defencemen defender defenders',
    F: 'f c l r w lw rw fw fwd forward forwards center centre centers centres centerman wing wings winger wingers offense offence',
  },
  de: {
    G: 't tw th tor torwart torwarte torwartin torhüter torhueter torhüterin torhüterinnen torfrau tormann',
    D: 'v lv rv verteidiger verteidigerin verteidigerinnen verteidigung abwehr',
    F: 's st la ra stürmer stuermer stürmerin stürmerinnen sturm angriff angreifer mittelstürmer außenstürmer flügel flügelstürmer linksaußen rechtsaußen',
  },
  it: {
    G: 'p por portiere portieri',
    D: 'd dif difensore difensori difesa terzino',
    F: 'a att as ad attaccante attaccanti attacco ala centro',
  },
  fr: {
    G: 'g gb gardien gardiens gardienne gardiennes',
    D: 'd dg dd déf défenseur défenseurs défenseure défenseuse défenseuses défense arrière',
    F: 'a ag ad av att attaquant attaquants attaquante attaquantes attaque avant avants ailier ailière centre',
  },
  es: {
    G: 'p por portero porteros portera porteras arquero guardameta',
    D: 'def defensa defensas defensor defensora',
    F: 'del delantero delanteros delantera delanteras atacante extremo ala alero centro',
  },
  nb: {
    G: 'k m mv keeper keepere målvakt målvakter målmann',
    D: 'b vb hb back backer bekk forsvar forsvarer forsvarsspiller',
    F: 'l løper løpere senter ving angrep angriper angrepsspiller',
  },
  da: {
    G: 'm mm mv målmand målmænd målvogter',
    D: 'b vb hb back backs backer forsvar forsvarer forsvarsspiller',
    F: 'f forward angreb angriber angribere fløj',
  },
  cs: {
    G: 'b brankář brankáři brankářka brankářky gólman',
    D: 'o lo po obránce obránci obránkyně obrana bek',
    F: 'ú lk pk útočník útočníci útočnice útok křídlo centr',
  },
  sk: {
    G: 'b brankár brankári brankárka brankárky',
    D: 'o lo po obranca obrancovia obrankyňa obrankyne obrana',
    F: 'ú lk pk útočník útočníci útočníčka útočníčky útok krídlo krídelník',
  },
  sv: {
    G: 'gk m mv målvakt målvakter',
    D: 'd b vb hb back backar försvarare vänsterback högerback',
    F: 'f ce vf hf forward forwardar anfallare ytter ytterforward vänsterforward högerforward centrar',
  },
  hr: {
    G: 'v vratar vratari vratarka vratarica golman golmani',
    D: 'b branič braniči braničica obrana',
    F: 'n napadač napadači napadačica napad krilo centar',
  },
  ru: {
    G: 'в вр врт вратарь вратари голкипер',
    D: 'з зщ защ лз пз защитник защитники защитница защитницы защита',
    F: 'н нп нап ц цн лн пн нападающий нападающие нападающая нападение форвард центр',
  },
};

/** Words that can accompany a position without changing it, as in "left wing". */
export const POSITION_QUALIFIERS =
  'left right man or links rechts linker rechter linke rechte in sinistro sinistra destro destra gauche droit droite de but izquierdo izquierda derecho derecha venstre høyre højre vänster höger levý levé pravý pravé střední ľavý ľavé stredný lijevi lijevo desni desno левый правый крайний центральный';
