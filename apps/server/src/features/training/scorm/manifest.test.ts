import { expect, test } from 'vitest';
import { readManifest } from './manifest';

const XML = `<?xml version="1.0" encoding="ENCODING"?>
  <ims:manifest xml:base="course/">
    <ims:metadata><ims:schemaversion>CAM 1.3</ims:schemaversion></ims:metadata>
    <organizations default="second">
      <organization identifier="first"><title>Unused</title></organization>
      <organization identifier="second"><title><![CDATA[Sécurité]]></title>
        <item identifier="group"><title>Basics</title>
          <item identifier="quiz" identifierref="page" parameters="?part=2&amp;x=y#end" isvisible="false">
            <title>Quiz</title>
            <adlcp:dataFromLMS>007</adlcp:dataFromLMS>
            <adlcp:completionThreshold completedByMeasure="true" minProgressMeasure="0.9"/>
            <imsss:sequencing IDRef="common"/>
          </item>
        </item>
        <item identifier="sheet" identifierref="sheet"><adlcp:masteryscore>0</adlcp:masteryscore></item>
      </organization>
    </organizations>
    <resources xml:base="content">
      <resource identifier="sheet" href="docs\\sheet.html"/>
      <resource identifier="page" xml:base="one/" adlcp:scormType="sco" href="index.html?lang=fr"><file href="a"/></resource>
    </resources>
    <imsss:sequencingCollection><imsss:sequencing ID="common"><imsss:objectives>
      <imsss:primaryObjective objectiveID="main" satisfiedByMeasure="true">
        <imsss:minNormalizedMeasure>0.57</imsss:minNormalizedMeasure>
      </imsss:primaryObjective>
      <imsss:objective objectiveID="extra"/>
    </imsss:objectives></imsss:sequencing></imsss:sequencingCollection>
  </ims:manifest>`;

test.each([
  ['utf-8', 'utf8', '\ufeff'],
  ['UTF-16', 'utf16le', '\ufeff'],
  ['ISO-8859-1', 'latin1', ''],
])('reads a manifest with every quirk, in %s', (declared, encoding, mark) => {
  expect(
    readManifest(Buffer.from(mark + XML.replace('ENCODING', declared), encoding)),
  ).toMatchObject({
    manifestTitle: 'Sécurité',
    standard: '2004',
    sequenced: false,
    items: [
      {
        title: 'Quiz',
        section: 'Basics',
        kind: 'sco',
        href: 'course/content/one/index.html?lang=fr&part=2&x=y#end',
        launchData: '007',
        passingScore: 57,
        completionThreshold: 0.9,
        objectiveIds: ['main', 'extra'],
      },
      { title: 'sheet', kind: 'asset', href: 'course/content/docs/sheet.html', passingScore: null },
    ],
  });
});
