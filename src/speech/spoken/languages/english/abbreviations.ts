import { wordTable } from '../../../../utils/wordLists';

export const ABBREVIATIONS = wordTable(`
  mr=mister, mrs=missus, messrs=messers, mme=madame, mlle=mademoiselle, jr=junior, sr.=senior,
  esq=esquire, prof.=professor, capt=captain, sgt=sergeant, lieut=lieutenant, etc=et cetera,
  &c=et cetera, e.g.=for example, e.g=for example, i.e.=that is, i.e=that is, viz.=namely,
  cf.=compare, vs=versus, approx=approximately, esp.=especially, incl.=including, dept=department,
  govt=government, univ.=university, assn=association, co.=company, corp.=corporation,
  inc=incorporated, ltd=limited, bros.=brothers, ave.=avenue, rd.=road, blvd=boulevard, ln.=lane,
  hwy=highway, sq=square, mts.=mountains, misc.=miscellaneous, anon.=anonymous, ibid.=ibid,
  al.=al, cit.=cit, vols.=volumes, eds.=editors, edn.=edition, avg.=average, tel.=telephone,
  attn=attention, asst=assistant, bldg=building, intl=international, natl=national, ph.d=P H D,
  phd=P H D, b.sc=B S C, bsc=B S C, m.sc=M S C, msc=M S C, ok=O K, tv=T V, WWI=World War One,
  WWII=World War Two, wwii=World War Two`);

export const BEFORE_NAMES = wordTable(`
  ms=miz, prof=professor, rev.=reverend, revd=reverend, fr.=father, msgr=monsignor, hon.=honorable,
  rt.=right, gen.=general, col.=colonel, maj.=major, lt=lieutenant, cpt=captain, cpl=corporal,
  pvt=private, adm.=admiral, cmdr=commander, cdr=commander, brig.=brigadier, gov.=governor,
  sen.=senator, rep.=representative, pres.=president, supt=superintendent, insp.=inspector,
  det.=detective, atty.=attorney, mt=mount, ft=fort, ste.=sainte, v.=versus, wm.=William,
  geo.=George, chas.=Charles, thos.=Thomas, jas.=James`);

export const BEFORE_NUMBERS = wordTable(`
  no.=number, nos.=numbers, p.=page, pp=pages, pg=page, fig.=figure, figs.=figures, vol=volume,
  ch=chapter, chap.=chapter, chs.=chapters, sec.=section, sect.=section, para.=paragraph,
  art.=article, eq.=equation, op.=opus, pt.=part, bk.=book, ll.=lines, ver.=version, apt.=apartment,
  rm.=room, ste.=suite, ext.=extension, ref.=reference, est.=established, c.=circa, ca.=circa,
  b.=born, d.=died, ep.=episode, max.=maximum, min.=minimum, rte.=route`);

export const COMPASS = wordTable('N=north, S=south, E=east, W=west');
