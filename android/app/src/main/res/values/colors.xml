<!-- These values match src/theme/colors.ts. -->
<resources>
    <color name="brand_accent">#CDF34B</color>
    <color name="brand_header_background">#0B2F36</color>
    <color name="brand_primary">#0E5A66</color>
</resources>
