export const valued = (tag, value) =>
  `<${tag}><rdf:Description rdf:nodeID="N1"><rdf:value rdf:datatype="x">${value}</rdf:value></rdf:Description></${tag}>`;
export const person = (tag, name, deathYear) => `<${tag}><pgterms:agent rdf:about="agents/1">
  <pgterms:name>${name}</pgterms:name><pgterms:deathdate rdf:datatype="x">${deathYear}</pgterms:deathdate>
</pgterms:agent></${tag}>`;

export function rdf({
  id = 42,
  downloads = 17,
  title = 'Tides',
  rights = 'Public domain in the USA.',
  type = 'Text',
  format = 'application/epub+zip',
  more = '',
}) {
  return `<?xml version="1.0" encoding="utf-8"?><rdf:RDF><pgterms:ebook rdf:about="ebooks/${id}">
    <dcterms:title>${title}</dcterms:title><dcterms:rights>${rights}</dcterms:rights>
    <pgterms:downloads rdf:datatype="x">${downloads}</pgterms:downloads>
    ${valued('dcterms:language', 'en')}${valued('dcterms:type', type)}${more}
    <dcterms:hasFormat><pgterms:file>${valued('dcterms:format', format)}</pgterms:file></dcterms:hasFormat>
  </pgterms:ebook></rdf:RDF>`;
}
