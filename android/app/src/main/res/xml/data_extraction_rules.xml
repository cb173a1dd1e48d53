<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The session token here is encrypted with a Keystore key that cannot be transferred. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
