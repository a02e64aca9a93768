<?xml version="1.0" encoding="utf-8"?>
<manifest identifier="ladder-safety" version="1"
  xmlns="http://www.imsproject.org/xsd/imscp_rootv1p1p2"
  xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_rootv1p2">
  <metadata>
    <schema>ADL SCORM</schema>
    <schemaversion>1.2</schemaversion>
  </metadata>
  <organizations default="course">
    <organization identifier="course">
      <title>Ladder safety</title>
      <item identifier="lesson" identifierref="pages">
        <title>Ladder safety</title>
        <adlcp:masteryscore>75</adlcp:masteryscore>
      </item>
    </organization>
  </organizations>
  <resources>
    <resource identifier="pages" type="webcontent" adlcp:scormtype="sco" href="index.html">
      <file href="index.html"/>
      <file href="style.css"/>
      <file href="content.js"/>
      <file href="course.js"/>
      <file href="angle.svg"/>
    </resource>
  </resources>
</manifest>
